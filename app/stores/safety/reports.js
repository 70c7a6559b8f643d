import { openSafety } from './safetySheet';

export const openReport = ({ targetType, targetId, meetupId }) =>
  openSafety(
    {
      user: { meetupId, person: { id: targetId, nickname: '' } },
      meetup: { meetupId: targetId, aboutMeetup: true },
      message: { messageId: targetId },
    }[targetType]
  );
