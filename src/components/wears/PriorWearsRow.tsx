import { useTranslation } from 'react-i18next';
import { NoteRow } from '../ui/ListRow';

/** The last line of a wear history. */
export function PriorWearsRow({ count }: { count: number }) {
  const { t } = useTranslation();
  return <NoteRow icon="time-outline" text={t('itemDetail.priorWears', { count })} />;
}
