import { useDeferredValue, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TEXT_LENGTH } from '../../../../rules/limits.js';
import { isUpcoming } from '../../../../rules/meetupStatus.js';
import { serverNow } from '../../../stores/clock';
import { useOnline } from '../../../stores/live/connection';
import { useDraft } from '../../../stores/meetups/meetupDrafts';
import { spacing } from '../../../theme';
import Button from '../../common/Button';
import DiscardGuard from '../../common/DiscardGuard';
import FormScreen from '../../common/FormScreen';
import FormTextField from '../../common/FormTextField';
import LoadingState from '../../common/LoadingState';
import Notice from '../../common/Notice';
import OfflineBanner from '../../common/OfflineBanner';
import Screen from '../../common/Screen';
import ConditionFields from './ConditionFields';
import { FormDemand, FormOrigin, FormRefusal } from './FormNotices';
import { StartField, VenueField } from './PlanFields';
import SizeFields, { DurationField } from './SizeFields';
import TopicFields from './TopicFields';
import { ScrollToField } from './useFormField';
import { useMeetupForm } from './useMeetupForm';

function OptionalText({ name, length, ...input }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name={name}
      label={t('common.optional', { label: t(`meetup.form.${name}`) })}
      placeholder={t(`meetup.form.${name}Placeholder`)}
      maxLength={length.max}
      errorValues={length}
      {...input}
    />
  );
}

function Fields({ meetup, clashIds }) {
  const { t } = useTranslation();
  // Decided once: fields that hold typing must not vanish when the meetup starts.
  const [started] = useState(() => Boolean(meetup) && !isUpcoming(meetup, serverNow()));
  // The fields that a phone shows first are painted before the rest are built.
  const isWhole = useDeferredValue(true, false);
  const note = meetup && <OptionalText name="note" length={TEXT_LENGTH.hostNote} />;

  if (started) {
    return (
      <>
        <Notice icon="information-outline" text={t('meetup.form.startedNotice')} />
        <VenueField />
        <DurationField />
        {note}
      </>
    );
  }
  return (
    <>
      <TopicFields />
      <StartField meetup={meetup} clashIds={clashIds} />
      <VenueField />
      {isWhole && (
        <>
          <SizeFields members={meetup?.participantCount} />
          <OptionalText multiline name="description" length={TEXT_LENGTH.description} />
          {note}
          <ConditionFields />
        </>
      )}
    </>
  );
}

function Form({ header, onStartOver, ...source }) {
  const { meetup, drafts } = source;
  const { t } = useTranslation();
  const online = useOnline();
  const { form, submit, refusal, contested, tooLate, saving, clashIds, unsaved } =
    useMeetupForm(source);

  const scroller = useRef(null);
  const fields = useRef(null);
  const scrollTo = (view) =>
    view?.measureLayout(fields.current, (x, y) => scroller.current.scrollTo({ y }));

  const footer = (
    <>
      <OfflineBanner detail={t('meetup.form.offline')} style={styles.banner} />
      {!meetup && online && !refusal && <FormDemand control={form.control} />}
      {refusal && online ? <FormRefusal refusal={refusal} /> : null}
      {contested && <Notice role="status" tone="warning" text={t('meetup.form.contested')} />}
      {tooLate && <Notice role="status" tone="warning" text={t('meetup.form.tooLate')} />}
      <Button
        label={t(meetup ? 'common.save' : 'meetup.form.create')}
        disabled={!online}
        loading={saving}
        onPress={submit}
      />
    </>
  );

  return (
    <FormScreen header={header} footer={footer} scrollRef={scroller}>
      <FormProvider {...form}>
        <ScrollToField value={scrollTo}>
          <View ref={fields} collapsable={false} style={styles.fields}>
            <FormOrigin {...source} onStartOver={onStartOver} />
            <Fields meetup={meetup} clashIds={clashIds} />
          </View>
        </ScrollToField>
      </FormProvider>
      <DiscardGuard unsaved={unsaved} dropDraft={drafts.drop} />
    </FormScreen>
  );
}

/** Edits `meetup`, or creates one without it, which may be a `past` one again. */
export default function MeetupForm({ meetup, past, header }) {
  const drafts = useDraft(past ? `again:${past.id}` : (meetup?.id ?? 'new'));
  const [startedOver, setStartedOver] = useState(false);
  if (!drafts) {
    return (
      <Screen header={header}>
        <LoadingState />
      </Screen>
    );
  }

  function startOver() {
    drafts.drop();
    setStartedOver(true);
  }

  return (
    <Form
      key={startedOver}
      {...{ meetup, past, header, drafts }}
      draft={startedOver ? null : drafts.draft}
      onStartOver={startOver}
    />
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  banner: { marginHorizontal: 0, marginBottom: 0 },
});
