import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import { formatRuleLimit } from '../../core/alarms/alarmText';
import {
  createRuleFormSchema,
  getRuleFormValues,
  type RuleFormResult,
} from '../../core/alarms/ruleForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import type { AlarmRule } from '../../types/alarm';
import { RuleLimitFields } from './RuleLimitFields';
import { RuleOptionFields } from './RuleOptionFields';
import type { AlarmTarget } from './useAlarmTargets';

interface RuleFormProps {
  target: AlarmTarget;
  /** Undefined for a new rule. */
  rule: AlarmRule | undefined;
  copyTargets: readonly AlarmTarget[];
}

export function RuleForm({
  target,
  rule,
  copyTargets,
}: RuleFormProps): ReactElement {
  const { t } = useTranslation();
  const { alarms } = useRuntime();
  const navigation = useAppNavigation();
  // The fields hold text in this unit, so it must not change under them.
  const [unit] = useState(target.unit);
  const schema = useMemo(() => createRuleFormSchema(rule, unit), [rule, unit]);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: getRuleFormValues(rule, unit),
    resolver: zodResolver(schema),
  });
  const guard = useUnsavedChangesGuard(formState.isDirty);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isClosing = useRef(false);

  /** A second tap during the closing transition does nothing. */
  const applyAndClose = (applyChange: () => void): void => {
    if (!isClosing.current) {
      isClosing.current = true;
      applyChange();
      guard.allowLeaving();
      navigation.goBack();
    }
  };

  const saveRule = ({ shouldCopy, ...settings }: RuleFormResult): void => {
    if (rule) {
      alarms.updateRule(rule.id, settings);
    }
    const { id } = rule ?? alarms.addRule(target.id, settings);
    if (shouldCopy) {
      alarms.copyRule(
        id,
        copyTargets.map(other => other.id),
      );
    }
  };

  return (
    <Screen
      title={t(rule ? 'alarms.form.editTitle' : 'alarms.form.addTitle')}
      actions={
        rule && (
          <IconButton
            icon="trash"
            accessibilityLabel={t('alarms.form.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
      footer={
        <PillButton
          label={t('alarms.form.save')}
          onPress={handleSubmit(result =>
            applyAndClose(() => saveRule(result)),
          )}
        />
      }
    >
      <RuleLimitFields
        control={control}
        schema={schema}
        target={{ ...target, unit }}
      />
      <RuleOptionFields control={control} copyTargets={copyTargets} />
      {guard.dialog}
      {rule && (
        <ConfirmDialog
          isVisible={isConfirmingDelete}
          title={t('alarms.form.deleteTitle')}
          message={t('alarms.form.deleteMessage', {
            name: target.name,
            limit: formatRuleLimit(rule, unit, target.isTared),
          })}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => {
            setIsConfirmingDelete(false);
            applyAndClose(() => alarms.deleteRule(rule.id));
          }}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}
