import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '@/device/system';

export class FakePermissions implements Permissions {
  camera: PermissionStatus = 'granted';
  microphone: PermissionStatus = 'granted';
  /** The user's answer to the next permission prompt. */
  promptResult: PermissionStatus = 'granted';

  constructor(private readonly prompts: string[]) {}

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    return this[name];
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (this[name] === 'denied') {
      this.prompts.push(name);
      this[name] = this.promptResult;
    }
    return this[name];
  }
}
