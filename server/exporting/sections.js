import { sql } from 'kysely';

const columns = (names) => names.trim().split(/\s+/);

/**
 * What a person's export holds: for each section, the rows of `table` whose `owner` column
 * (`userId`) is theirs, paged by `key` (`id`). `omitted` columns are other people's, or bookkeeping.
 */
export const SECTIONS = {
  account: {
    table: 'users',
    owner: 'id',
    exported: columns(`id phone nickname birthDate gender bio role status suspendedUntil mannerScore
      notificationSettings language isSample policyAcceptedAt createdAt lastUsedAt deletedAt
      newNeighborhoodTimes birthDateMisses birthDateMissedAt hiddenNickname nicknameHiddenAt
      hiddenBio bioHiddenAt photoHiddenAt photoId`),
    omitted: columns('phoneHash endedSessions keptSessions purgedAt deletionCursor'),
  },
  neighborhoods: {
    table: 'neighborhoods',
    exported: columns(`code name district centerLat centerLng verifiedAt expiresAt alertCategories
      alertSince`),
  },
  devices: {
    table: 'deviceTokens',
    key: 'token',
    exported: columns('token platform registeredAt'),
  },
  hostedMeetups: {
    table: 'meetups',
    owner: 'hostId',
    exported: columns(`id title description category startAt durationMin neighborhoodCode
      neighborhoodName placeName placeAddress placeLat placeLng maxParticipants minAge maxAge
      genderLimit approvalRequired note repeatOf createdAt cancelledAt hiddenAt`),
    omitted: columns(`memberIds endAt noteMessageId placeMessageId headSeq version remindedFor
      changeXid requestsPaused clientId`),
  },
  participations: {
    table: 'participations',
    exported: columns('meetupId state requestNote arrival muted readSeq updatedAt'),
    // In a meetup of two, "unknown" would tell what the other answered.
    computed: [sql`nullif(attendance, 'unknown')`.as('attendance')],
    omitted: columns('attendance joinedSeq notifiedSeq'),
  },
  departures: {
    table: 'departures',
    exported: columns('meetupId leftAt'),
    // The cause could give a block away.
    omitted: columns('cause memberIds title'),
  },
  seatAlerts: { table: 'seatAlerts', key: 'meetupId', exported: ['meetupId'] },
  removalRequests: {
    table: 'removalRequests',
    owner: 'askerId',
    key: sql`meetup_id::text || user_id`,
    exported: columns('meetupId userId'),
  },
  attendanceAnswers: {
    table: 'attendanceAnswers',
    key: 'meetupId',
    exported: columns('meetupId absentIds'),
  },
  mannerRaises: { table: 'mannerRaises', key: 'day', exported: ['day'], omitted: ['byId'] },
  blocks: {
    table: 'blocks',
    owner: 'blockerId',
    key: 'blockedId',
    exported: ['blockedId', 'createdAt as blockedAt'],
  },
  reportsMade: {
    table: 'reports',
    owner: 'reporterId',
    exported: columns('id targetType targetId reason note status createdAt decidedAt'),
    omitted: columns('subjectId snapshot pointsTaken caseId isUrgent meetupId meetupIds lineIds'),
  },
  sanctions: {
    table: 'moderationActions',
    // A dismissal would tell of a report of which the person never heard.
    only: sql`type <> 'dismiss'`,
    exported: columns('type reason until hiddenParts hidesPosts createdAt undoneAt'),
    omitted: columns('reportId moderatorId undoneBy postsPending'),
  },
  moderatorLookups: {
    table: 'moderationLookups',
    exported: columns('kind createdAt'),
    omitted: ['moderatorId'],
  },
  notifications: {
    table: 'notifications',
    exported: columns('kind meetupId seen read createdAt'),
    omitted: columns('actorId data knownTitle knownStartAt'),
  },
  smsReceived: {
    table: 'noticeTexts',
    only: sql`sent_at is not null`,
    exported: columns('meetupId topic sentAt'),
    omitted: columns('causeId class dueAt tries messageSeq refusedAt'),
  },
  messages: {
    table: 'messages',
    owner: 'senderId',
    key: 'clientId',
    only: sql`client_id is not null`,
    exported: columns('id meetupId kind text replyToId hidden sentAt takenBackAt'),
    // The rest of `data` is other people's votes.
    computed: [sql`data -> 'plan'`.as('proposedPlan')],
    omitted: columns(`data reactions seq changeSeq formerSenderId hiddenWithMeetup sourceId
      hiddenWithSource formerSourceId formerHidden`),
  },
  announcements: {
    table: 'messages',
    owner: 'senderId',
    only: sql`client_id is null and source_id is null and text <> ''`,
    exported: columns('meetupId text sentAt'),
    computed: [sql`data ->> 'event'`.as('event')],
  },
  reactionsAndVotes: {
    table: sql`(select user_id, messages.* from participations join messages using (meetup_id))`,
    only: sql`reactions ? user_id::text or data -> 'votes' ? user_id::text`,
    exported: columns('id meetupId'),
    computed: [
      sql`reactions ->> user_id::text`.as('reaction'),
      sql`data -> 'votes' ->> user_id::text`.as('vote'),
    ],
  },
  profilePhotos: {
    table: 'photos',
    // A report's copy would tell of the report.
    only: sql`report_id is null`,
    exported: columns('id jpeg'),
    omitted: ['reportId'],
  },
  chatPhotos: {
    table: 'messagePhotos',
    owner: 'authorId',
    key: 'messageId',
    exported: columns('messageId meetupId jpeg'),
  },
};
