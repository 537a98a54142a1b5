import * as v from 'valibot';
import { createSlotFormSchema } from './panelForms';

test.each([
  [null, true],
  ['CT-1', false],
])(
  'a slot whose sensorId is %j can lose its label: %s',
  (sensorId, expected) => {
    const slot = { id: 'slot', slotNumber: 1, poles: 1, sensorId };
    const schema = createSlotFormSchema(
      { mainAmps: 200, slots: [slot] },
      slot.id,
    );

    expect(
      v.is(schema, { slotNumber: '1', breakerAmps: '20', poles: 1, label: '' }),
    ).toBe(expected);
  },
);
