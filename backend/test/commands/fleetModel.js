/**
 * A reference model of the roadside rules, in which time is a step counter.
 * Vehicles, batteries and keyfobs are indexes; each vehicle has its own rider.
 */
export class FleetModel {
  constructor({ batteryCharges, keyfobCount }) {
    this.time = 0;
    this.blockedVehicles = new Set();
    this.slotFillTimes = new Map();
    this.commands = [];
    this.batteries = batteryCharges.map(charge => ({
      charge,
      status: 'at_station',
      vehicle: null,
      slot: null,
      lockState: 'locked',
      movedAt: 0,
    }));
    this.keyfobs = Array.from({ length: keyfobCount }, () => ({
      status: 'validated',
      vehicle: null,
      changedAt: 0,
    }));
  }

  findOccupant(vehicle, slot) {
    return this.batteries.find(
      battery => battery.vehicle === vehicle && battery.slot === slot,
    );
  }

  placeBattery(index, { status, vehicle = null, slot = null, lockState }) {
    const battery = this.batteries[index];
    if (vehicle !== null) {
      const occupant = this.findOccupant(vehicle, slot);
      if (occupant && occupant !== battery)
        Object.assign(occupant, {
          status: 'in_transit',
          vehicle: null,
          slot: null,
          movedAt: this.time,
        });
      this.slotFillTimes.set(`${vehicle}/${slot}`, this.time);
    }
    if (
      battery.status !== status ||
      battery.vehicle !== vehicle ||
      battery.slot !== slot
    )
      battery.movedAt = this.time;
    Object.assign(battery, { status, vehicle, slot, lockState });
  }

  isAllowed({ type, target, vehicle, slot }) {
    const isKeyfobCommand = type === 'provision_fob';
    const hasRival = this.commands.some(
      other =>
        other.state === 'pending' &&
        (other.type === 'provision_fob') === isKeyfobCommand &&
        (other.target === target ||
          (other.vehicle === vehicle && other.slot === slot)),
    );
    if (hasRival) return false;
    if (isKeyfobCommand) {
      return (
        this.keyfobs[target].status === 'validated' &&
        !this.keyfobs.some(
          keyfob => keyfob.vehicle === vehicle && keyfob.status === 'active',
        )
      );
    }
    const battery = this.batteries[target];
    if (type === 'unlock')
      return battery.vehicle === vehicle && !this.blockedVehicles.has(vehicle);
    return (
      ['at_station', 'in_transit'].includes(battery.status) &&
      battery.charge >= 20 &&
      !this.findOccupant(vehicle, slot)
    );
  }

  /** Returns the new command, or null if it is refused. */
  createCommand({ type, target, vehicle, slot }) {
    const slotsByType = {
      unlock: this.batteries[target].slot,
      issue: slot,
      provision_fob: null,
    };
    const command = {
      type,
      target,
      vehicle,
      slot: slotsByType[type],
      state: 'pending',
      createdAt: this.time,
      isAnswered: false,
    };
    if (!this.isAllowed(command)) return null;
    this.commands.push(command);
    return command;
  }

  answerCommand(command, state) {
    if (command.isAnswered) return;
    command.isAnswered = true;
    if (command.state === 'pending') command.state = state;
    if (state === 'acknowledged') this.applyCommand(command);
  }

  applyCommand({ type, target, vehicle, slot, createdAt }) {
    if (type === 'provision_fob') {
      const hasChanged = this.keyfobs.some(
        keyfob => keyfob.vehicle === vehicle && keyfob.changedAt > createdAt,
      );
      const keyfob = this.keyfobs[target];
      if (keyfob.status === 'validated' && !hasChanged)
        Object.assign(keyfob, {
          status: 'active',
          vehicle,
          changedAt: this.time,
        });
      return;
    }
    if (this.batteries[target].movedAt > createdAt) return;
    if (
      type === 'issue' &&
      this.slotFillTimes.get(`${vehicle}/${slot}`) > createdAt
    )
      return;
    this.placeBattery(target, {
      status: 'in_vehicle',
      vehicle,
      slot,
      lockState: type === 'unlock' ? 'unlocked' : 'locked',
    });
  }

  /** Returns whether the removal is allowed. */
  removeBattery({ target, vehicle, role }) {
    const { lockState, vehicle: holder } = this.batteries[target];
    const isAllowed =
      holder === vehicle && (lockState === 'unlocked' || role === 'supervisor');
    if (isAllowed)
      this.placeBattery(target, { status: 'in_transit', lockState });
    return isAllowed;
  }

  /** Returns whether the keyfob belongs to a rider, without whom it cannot be disabled. */
  disableKeyfob(target) {
    const keyfob = this.keyfobs[target];
    if (keyfob.status === 'active')
      Object.assign(keyfob, { status: 'disabled', changedAt: this.time });
    return keyfob.vehicle !== null;
  }
}
