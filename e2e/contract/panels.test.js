import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import * as v from 'valibot';
import {
  getMappingState,
  isReadyForHandoff,
  listSlots,
} from '../../src/domain/circuits';
import { savePanel, saveSlot, setSensor } from '../../src/domain/panelEdits';
import {
  createPanelFormSchema,
  createSensorFormSchema,
  createSlotFormSchema,
} from '../../src/domain/panelForms';
import { createElectrician } from '../support/fixtures';
import {
  buildCompleteSlots,
  buildPanel,
  buildSlot,
  postHandoff,
  putSite,
} from '../support/siteFixtures';

const SEED = 84;
const SENSOR_IDS = [
  'CT-1',
  ' ct-1 ',
  ']C1CT-1',
  'CT-2',
  '050000463916',
  '0050000463916',
  ' ',
  'x'.repeat(120),
  'y'.repeat(121),
];

/** Each returns whether the app's form accepts an edit, and the draft with it applied regardless. */
const EDITS = {
  slot(draft, { panelIndex, movedIndex, slotNumber, breakerAmps, poles }) {
    const panel = draft.panels[panelIndex];
    const slotId = panel.slots[movedIndex]?.id ?? randomUUID();
    const values = { slotNumber, breakerAmps, poles, label: 'Pump' };
    return {
      isValid: v.is(createSlotFormSchema(panel, slotId), {
        ...values,
        slotNumber: String(slotNumber),
        breakerAmps: String(breakerAmps),
      }),
      editedDraft: saveSlot(draft, { panelId: panel.id, slotId }, values),
    };
  },
  main(draft, { panelIndex, mainAmps }) {
    const { id, name, slots } = draft.panels[panelIndex];
    return {
      isValid: v.is(createPanelFormSchema(slots), {
        name,
        mainAmps: String(mainAmps),
      }),
      editedDraft: savePanel(draft, id, { mainAmps }),
    };
  },
  sensor(draft, { slotIndex, sensorId }) {
    const slots = listSlots(draft.panels);
    const { id } = slots[slotIndex % slots.length];
    return {
      isValid: v.is(createSensorFormSchema(draft.panels, id), { sensorId }),
      editedDraft: setSensor(draft, id, sensorId),
    };
  },
};

const ampsArbitrary = fc.constantFrom(9, 10, 20, 20.5, 30, 60, 61, 1200, 1201);
const editArbitrary = fc.record({
  type: fc.constantFrom('slot', 'slot', 'main', 'sensor'),
  panelIndex: fc.nat(1),
  movedIndex: fc.nat(5),
  slotIndex: fc.nat(9),
  slotNumber: fc.constantFrom(0, 1, 3, 5, 6, 7, 9, 82, 83, 84, 85),
  poles: fc.constantFrom(1, 2),
  breakerAmps: fc.oneof(fc.constant(20), ampsArbitrary),
  mainAmps: ampsArbitrary,
  sensorId: fc.constantFrom(...SENSOR_IDS),
});

let electrician;

beforeAll(async () => {
  electrician = await createElectrician();
});

async function isAccepted(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (!/failed with (400|422)/.test(error.message)) {
      throw error;
    }
    return false;
  }
}

/** Applies `edits` to two 60 A panels, each with a 30 A breaker in slot 7, and returns both sides' results. */
async function collectResults(edits) {
  const id = randomUUID();
  const results = { app: [], server: [] };
  let draft = {
    panels: [0, 1].map(() =>
      buildPanel({ mainAmps: 60, slots: [buildSlot({ slotNumber: 7 })] }),
    ),
  };
  for (const edit of edits) {
    const { isValid, editedDraft } = EDITS[edit.type](draft, edit);
    const { panels } = editedDraft;
    results.app.push(isValid);
    results.server.push(await isAccepted(putSite(electrician, { id, panels })));
    draft = isValid ? editedDraft : draft;
  }
  return results;
}

test('the app and the server accept the same panel edits', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(editArbitrary, { minLength: 10, maxLength: 15 }),
      async edits => {
        const { app, server } = await collectResults(edits);

        expect(app).toEqual(server);
      },
    ),
    { seed: SEED, numRuns: 25 },
  ));

test.each([
  [
    'a 2-pole slot above an occupied one',
    [1, 2].map(poles => ({
      type: 'slot',
      panelIndex: poles - 1,
      slotNumber: 5,
      breakerAmps: 20,
      poles,
    })),
  ],
  [
    'a main lowered below a breaker',
    [30, 29].map(mainAmps => ({ type: 'main', panelIndex: 0, mainAmps })),
  ],
  [
    'one sensor on two panels',
    [0, 1].map(slotIndex => ({ type: 'sensor', slotIndex, sensorId: 'CT-1' })),
  ],
])('both reject %s', async (_, edits) => {
  const expected = [true, false];

  expect(await collectResults(edits)).toEqual({
    app: expected,
    server: expected,
  });
});

test('both derive the same state and allow the same handoffs', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.subarray(['label', 'sensorId', 'equipment']), {
        minLength: 2,
        maxLength: 2,
      }),
      async clearedFields => {
        const slots = buildCompleteSlots();
        clearedFields.forEach((names, index) =>
          names.forEach(name => (slots[index][name] = buildSlot()[name])),
        );

        const site = await putSite(electrician, { slots });

        expect(getMappingState(site.panels)).toBe(site.state);
        expect(isReadyForHandoff(site.panels)).toBe(
          await isAccepted(postHandoff(electrician, site)),
        );
      },
    ),
    { seed: SEED, numRuns: 60 },
  ));
