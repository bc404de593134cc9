import { SLOTS, type Device, type Slot } from '../../types/device';

/** Prefers the device's last slot, then an empty one, then one that a disconnected device retains. */
export function chooseSlot(
  devices: readonly Device[],
  lastSlot: Slot | undefined,
): Slot | undefined {
  const getOccupant = (slot: Slot): Device | undefined =>
    devices.find(device => device.slot === slot);
  const freeSlots = SLOTS.filter(
    slot => (getOccupant(slot)?.state ?? 'disconnected') === 'disconnected',
  );
  return (
    freeSlots.find(slot => slot === lastSlot) ??
    freeSlots.find(slot => !getOccupant(slot)) ??
    freeSlots[0]
  );
}
