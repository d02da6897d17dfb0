// In other dimensions, a person of the same name may be a namesake.
const PERSON_DIMENSIONS = [
  'legal_representative',
  'officers',
  'shareholders',
  'top_shareholders',
  'actual_controllers',
  'beneficial_owners',
];

/** Returns the Person route's parameters for `name` in a profile's `ownership`. */
export function findPerson(ownership, name) {
  if (!ownership) return undefined;
  const { beneficialOwners, controller, neighborhood } = ownership;
  return [
    ...neighborhood.parties,
    controller.party,
    ...beneficialOwners.map(({ party }) => party),
  ].find(party => party?.person && party.name === name)?.person;
}

/** Returns the person that a current `record` of `company` is about, if any. */
export function getLinkedPerson(company, dimension, record) {
  return PERSON_DIMENSIONS.includes(dimension.key) && !record.removedAt
    ? findPerson(company.ownership, record.payload[dimension.titleField])
    : undefined;
}
