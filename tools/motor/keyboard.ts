import type { ControlGroup } from '../../src/demo/demoControls';

const KEYS = 'abcdefghijklmnopqrstuvwxyz0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';

interface KeyedControl {
  key: string;
  name: string;
  /** Left out for a control that is not a switch. */
  isOn?: boolean;
  use(): void;
}

function withKeys(groups: ControlGroup[]): { title: string; controls: KeyedControl[] }[] {
  let used = 0;
  return groups.map(({ title, actions = {}, switches = {} }) => ({
    title,
    controls: [
      ...Object.entries(actions).map(([name, use]) => ({ name, use })),
      ...Object.entries(switches).map(([name, [isOn, set]]) => ({ name, isOn, use: () => set(!isOn) })),
    ].map((control) => ({ ...control, key: KEYS.charAt(used++) })),
  }));
}

const label = (name: string, isOn?: boolean) => (isOn === undefined ? name : `${name}: ${isOn ? 'on' : 'off'}`);

export const keyMenu = (groups: ControlGroup[]) =>
  withKeys(groups)
    .flatMap(({ title, controls }) => [
      title,
      ...controls.map(({ key, name, isOn }) => `  ${key}  ${label(name, isOn)}`),
    ])
    .join('\n');

/** Uses the control that has this key. @returns what was done, or null if no control has it */
export function pressKey(groups: ControlGroup[], key: string): string | null {
  const control = withKeys(groups)
    .flatMap(({ controls }) => controls)
    .find((each) => each.key === key);
  if (!control) return null;
  control.use();
  return label(control.name, control.isOn === undefined ? undefined : !control.isOn);
}
