import { buildPanelColumns, findNextFreeSlotNumber } from './slots';

const buildSlot = (slotNumber, poles = 1) => ({ slotNumber, poles });

test('the next free slot skips second poles', () => {
  expect(findNextFreeSlotNumber([buildSlot(1, 2), buildSlot(2, 2)], 2)).toBe(5);
});

test('the next free slot continues from 1 after 84', () => {
  expect(findNextFreeSlotNumber([buildSlot(84)], 84)).toBe(1);
});

test('a full panel has no next free slot', () => {
  const slots = Array.from({ length: 84 }, (_, index) => buildSlot(index + 1));

  expect(findNextFreeSlotNumber(slots, 84)).toBeUndefined();
});

test("a 2-pole breaker takes its second pole's position in the column", () => {
  const [oddColumn] = buildPanelColumns([buildSlot(3, 2)]);

  expect(oddColumn.slice(0, 3).map(({ slotNumber }) => slotNumber)).toEqual([
    1, 3, 7,
  ]);
});

test('the diagram ends at slot 84', () => {
  const [, evenColumn] = buildPanelColumns([buildSlot(83)]);

  expect(evenColumn.at(-1).slotNumber).toBe(84);
});
