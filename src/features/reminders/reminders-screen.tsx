import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { RowGroup } from '@/components/row-group';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';
import { ScreenTitle } from '@/components/screen-title';
import { Section } from '@/components/section';
import { SwitchRow } from '@/components/switch-row';
import { Typography } from '@/components/typography';
import { useServices } from '@/services/services';
import { TimeRow } from './components/time-row';
import { WeekdayPicker } from './components/weekday-picker';
import { useReminderSetting } from './hooks/use-reminder-setting';

export function RemindersScreen() {
  const { t } = useTranslation();
  const { appState } = useServices();
  const { reminder, isPermissionMissing, updateReminder, enableReminder } = useReminderSetting();

  return (
    <ScreenLayout header={<ScreenHeader />}>
      <ScreenTitle title={t('reminders.title')} subtitle={t('reminders.subtitle')} />
      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          label={t('reminders.remindMe')}
          isOn={reminder.isEnabled}
          onChange={(isOn) => (isOn ? enableReminder() : updateReminder({ isEnabled: false }))}
        />
        {reminder.isEnabled && <TimeRow time={reminder} onChange={updateReminder} />}
      </RowGroup>
      {isPermissionMissing && (
        <Banner icon="notifications-off-outline" message={t('reminders.permissionDenied')}>
          <Button
            variant="link"
            label={t('common.openSystemSettings')}
            onPress={appState.openSystemSettings}
          />
        </Banner>
      )}
      {reminder.isEnabled && (
        <WeekdayPicker
          selectedWeekdays={reminder.weekdays}
          onChange={(weekdays) => updateReminder({ weekdays })}
        />
      )}
      <Section label={t('reminders.preview')}>
        <Card>
          <Typography isBold>{t('common.appName')}</Typography>
          <Typography color="textSecondary">{t('reminders.notification')}</Typography>
        </Card>
      </Section>
    </ScreenLayout>
  );
}
