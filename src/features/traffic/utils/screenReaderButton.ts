const ACTIVATE_ACTIONS = [{ name: 'activate' }];

/** Makes a view a button for screen readers only. The display handles touches, to pick the nearest target. */
export function buildScreenReaderButtonProps(
  label: string,
  onActivate: () => void,
) {
  return {
    accessible: true,
    role: 'button',
    'aria-label': label,
    accessibilityActions: ACTIVATE_ACTIONS,
    onAccessibilityAction: onActivate,
  } as const;
}
