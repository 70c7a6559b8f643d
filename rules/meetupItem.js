/** A list item's fields, which are the same for every viewer. A detail's others depend on who asks. */
export const ITEM_FIELDS = `id hostId neighborhoodCode neighborhoodName title category startAt
  durationMin placeName placeLat placeLng maxParticipants minAge maxAge genderLimit approvalRequired
  requestsPaused createdAt version participantCount status`.split(/\s+/);

export const itemOf = (meetup) =>
  Object.fromEntries(Object.entries(meetup).filter(([field]) => ITEM_FIELDS.includes(field)));
