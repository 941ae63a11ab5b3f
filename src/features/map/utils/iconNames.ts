import type { Palette } from '../../../shared/theme/colors';
import type { SymbolKind } from '../../traffic/utils/targetAppearance';

export type IconParts =
  | ['ownShip' | 'airport']
  | [SymbolKind, 'chevron' | 'diamond' | 'frame'];

/** The key of a bitmap in `MAP_ICONS`, such as `night_warning_frame`. */
export function getIconName(palette: Palette, ...parts: IconParts): string {
  return [palette, ...parts].join('_');
}
