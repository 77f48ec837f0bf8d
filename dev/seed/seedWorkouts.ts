export async function seedWorkouts(_userIds: {
  freeUserId: string;
  proUserId: string;
}): Promise<void> {}
