import type { ThemePreference } from '@/assets/theme';
import type { SystemAppearance } from '@/device/system';

export class FakeAppearance implements SystemAppearance {
  colorScheme: ThemePreference = 'system';

  setColorScheme(scheme: ThemePreference): void {
    this.colorScheme = scheme;
  }
}
