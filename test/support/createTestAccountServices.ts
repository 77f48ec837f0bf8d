export function createTestAccountServices() {
  return {};
}
