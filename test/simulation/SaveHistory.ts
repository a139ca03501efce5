/**
 * Records which visits and payments must exist at the end. It uses no timestamp, so it does not share a fault with the
 * merge: a saved row is required unless it has a deletion that the saving device had not received. Deleting a row that
 * has never left the device is a retraction, which does not affect the saves of other devices.
 */
export class SaveHistory {
  #saves = [];
  #deletions = [];

  /** `replica` is the name of a device, or 'server'. */
  recordSave(replica, entity, id) {
    this.#saves.push({ replica, entity, id, wasSent: false, knownDeletions: this.listKnownDeletions(replica) });
  }

  recordDeletion(replica, id) {
    const ownSaves = this.#saves.filter((save) => save.replica === replica && save.id === id);
    const isRetraction = ownSaves.length > 0 && !ownSaves.some((save) => save.wasSent);
    this.#deletions.push({ replica, id, isRetraction, replicas: new Set([replica]) });
  }

  recordPush(deviceName) {
    for (const save of this.#saves) save.wasSent ||= save.replica === deviceName;
  }

  listKnownDeletions(replica) {
    return this.#deletions.filter(({ replicas }) => replicas.has(replica));
  }

  /** `deletions` are those that the device or the server knew when the successful sync began. */
  recordSync(deviceName, deletions) {
    for (const { replicas } of deletions) replicas.add(deviceName).add('server');
  }

  listRequiredRows() {
    return this.#saves.filter(({ replica, id, knownDeletions }) => {
      const deletions = this.#deletions.filter((deletion) => deletion.id === id);
      const areAllRetractions = deletions.every((deletion) => deletion.isRetraction);
      return deletions.every(
        (deletion) => knownDeletions.includes(deletion) || (areAllRetractions && deletion.replica !== replica),
      );
    });
  }
}
