import type { LucideIcon } from 'lucide-react-native';

export interface Option<Value extends string = string> {
  description?: string;
  icon?: LucideIcon;
  label: string;
  value: Value;
}

export interface ChoiceProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  onChange: (value: Value) => void;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
}
