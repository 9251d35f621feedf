import { useTranslation } from 'react-i18next';
import { countCodePoints, normalizeText } from '@/models/text';
import { FieldMessage } from './field-message';
import { Section } from './section';
import { TextBox, type TextBoxProps } from './text-box';

type TextFieldProps = Omit<TextBoxProps, 'accessibilityLabel' | 'isInvalid'> & {
  label: string;
  /** In code points. Longer text gets a message, and is never cut. */
  maxLength: number;
  errorMessage?: string;
};

export function TextField({ label, maxLength, errorMessage, ...textBoxProps }: TextFieldProps) {
  const { t } = useTranslation();
  const length = countCodePoints(normalizeText(textBoxProps.value));
  const isTooLong = length > maxLength;
  const message = isTooLong ? t('common.textTooLong', { count: length - maxLength }) : errorMessage;

  return (
    <Section
      label={label}
      detail={`${length} / ${maxLength}`}
      detailColor={isTooLong ? 'danger' : 'textSecondary'}
    >
      <TextBox accessibilityLabel={label} isInvalid={message !== undefined} {...textBoxProps} />
      <FieldMessage message={message} />
    </Section>
  );
}
