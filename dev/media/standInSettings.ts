// In the browser preview, set these keys in localStorage to see states that only a phone reaches.

export function arePermissionsDenied(): boolean {
  return globalThis.localStorage?.getItem('stand-in/permissions') === 'denied';
}

export function getCameraFps(): number {
  return Number(globalThis.localStorage?.getItem('stand-in/cameraFps') ?? 240);
}
