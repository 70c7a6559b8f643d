import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REPORT_REASONS, TEXT_LENGTH } from '../../../rules/limits.js';
import { cleanText, textFault } from '../../../rules/text.js';
import {
  closeReport,
  setReportUnsaved,
  useReportTarget,
  useSendReport,
} from '../../stores/safety/reports';
import { showToast } from '../../stores/toast';
import { sizes } from '../../theme';
import { errorText } from '../../utils/errors';
import Button from '../common/Button';
import DiscardGuard, { DiscardDialog } from '../common/DiscardGuard';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';
import TextField from '../common/TextField';

function Reasons({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('safety.report.reason')}>
      {REPORT_REASONS.map((reason) => {
        const chosen = reason === value;
        return (
          <ListRow
            key={reason}
            role="radio"
            aria-checked={chosen}
            title={t(`safety.reasons.${reason}`)}
            right={
              <Icon
                name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
                color={chosen ? 'primary' : 'muted'}
              />
            }
            onPress={() => onChange(reason)}
            style={styles.reason}
          />
        );
      })}
    </View>
  );
}

function ReportForm({ target, onClose }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState(null);
  const [note, setNote] = useState('');
  const [leaving, setLeaving] = useState(false);
  const report = useSendReport();
  const noteFault = textFault(cleanText(note), TEXT_LENGTH.reportNote);

  const unsaved = Boolean(note.trim());
  useEffect(() => setReportUnsaved(unsaved), [unsaved]);

  const editWith = (set) => (value) => {
    set(value);
    if (report.isError) report.reset();
  };
  const onSuccess = () => {
    showToast(t('safety.report.sent'));
    onClose();
  };
  const footer = (
    <>
      {report.error && <Notice role="alert" tone="danger" text={errorText(report.error)} />}
      <Button
        label={t('safety.report.send')}
        disabled={!reason || Boolean(noteFault)}
        loading={report.isPending}
        onPress={() => report.mutate({ ...target, reason, note }, { onSuccess })}
      />
    </>
  );

  return (
    <>
      <Sheet
        visible
        title={t(`safety.report.title.${target.targetType}`)}
        footer={footer}
        onClose={unsaved ? () => setLeaving(true) : onClose}>
        <Reasons value={reason} onChange={editWith(setReason)} />
        <TextField
          multiline
          label={t('common.optional', { label: t('safety.report.note') })}
          hint={t('safety.report.private')}
          maxLength={TEXT_LENGTH.reportNote.max}
          value={note}
          onChangeText={editWith(setNote)}
          error={noteFault && errorText(noteFault, TEXT_LENGTH.reportNote)}
        />
      </Sheet>
      <DiscardDialog visible={leaving} onConfirm={onClose} onClose={() => setLeaving(false)} />
    </>
  );
}

/** In each screen, since only a screen can hold Back: asks before a half-typed report is left. */
export function ReportGuard() {
  const unsaved = useReportTarget((report) => report.unsaved);
  return unsaved ? <DiscardGuard unsaved onDiscard={closeReport} /> : null;
}

/** Mounted once, over every screen. `openReport` shows it. */
export default function ReportSheet() {
  const { target } = useReportTarget();
  useEffect(() => closeReport, []);
  return target && <ReportForm key={target.targetId} target={target} onClose={closeReport} />;
}

const styles = StyleSheet.create({ reason: { minHeight: sizes.touch } });
