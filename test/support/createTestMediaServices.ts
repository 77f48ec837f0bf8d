export function createTestMediaServices() {
  return {};
}
