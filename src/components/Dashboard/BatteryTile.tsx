import { DASH, percent } from '../../motor/format';
import { Reading } from '../common/Reading';
import { Row } from '../common/Section';

const CHARGING_WORDS = { charging: 'Charging', idle: 'Not charging', full: 'Full' };

export function BatteryTile() {
  return (
    <>
      <Row label="Charge">
        <Reading
          channel="environment"
          testID="battery-value"
          select={({ environment }) => percent(environment?.batteryPct)}
        />
      </Row>
      <Row label="Solar panel">
        <Reading
          channel="environment"
          variant="strong"
          testID="charging-value"
          select={({ environment }) => (environment?.charging ? CHARGING_WORDS[environment.charging] : DASH)}
        />
      </Row>
    </>
  );
}
