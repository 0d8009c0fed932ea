import type { Role } from '@school-safety/core/common';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { TextKey } from '../i18n';
import type { Tone } from '../themes';
import type { RouteName, Routes, ScreenProps } from '../types/navigation';

export interface ForRoles {
  /** Who sees it; everyone when left out. An admin is not implied. */
  roles?: readonly Role[];
}

export const SHORTCUT_GROUPS = ['day', 'office', 'safety', 'account'] as const;

/** A route that opens without params. */
export type PlainRoute = {
  [Name in RouteName]: undefined extends Routes[Name] ? Name : never;
}[RouteName];

/** A row of More, and for some roles a tile on Home. */
export interface Shortcut extends ForRoles {
  route: PlainRoute;
  label: TextKey;
  icon: LucideIcon;
  /** Of its icon; green when left out. */
  tone?: Tone;
  group: (typeof SHORTCUT_GROUPS)[number];
  onHomeFor?: readonly Role[];
}

export interface HomeSection extends ForRoles {
  /** Lower comes first. The SOS button is at 30 and the shortcuts at 42. */
  order: number;
  component: ComponentType;
}

/** What one part of the product adds to the app. */
export interface Area {
  screens: { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };
  shortcuts?: Shortcut[];
  homeSections?: HomeSection[];
  /** Mounted above the screens for as long as someone is signed in. */
  backgroundTasks?: ComponentType[];
}
