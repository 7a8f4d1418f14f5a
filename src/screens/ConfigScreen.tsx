import { Config } from '../components/Config';

export function ConfigScreen() {
  return <Config />;
}
