import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/icon';
import { SwitchRow } from '@/components/switch-row';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { useSetting } from '@/store/stores';

type SettingSwitchProps = {
  name:
    | 'isTimerEnabledByDefault'
    | 'isHapticsEnabled'
    | 'isReducedMotionEnabled'
    | 'isHighContrastEnabled';
  icon: IconName;
};

export function SettingSwitch({ name, icon }: SettingSwitchProps) {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const isOn = useSetting(name);

  return (
    <SwitchRow
      icon={icon}
      label={t(`settings.switches.${name}`)}
      isOn={isOn}
      onChange={(value) => updateSettings({ [name]: value })}
    />
  );
}
