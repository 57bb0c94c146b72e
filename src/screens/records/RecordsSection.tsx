import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, Section} from '../../components';
import {DeleteAllRow} from './DeleteAllRow';
import {ExportRow} from './ExportRow';
import {ImportRow} from './ImportRow';

export function RecordsSection(): ReactNode {
  const {t} = useTranslation();
  return (
    <Section title={t('records.title')} footnote={t('records.footnote')}>
      <ListGroup>
        <ExportRow />
        <ImportRow />
        <DeleteAllRow />
      </ListGroup>
    </Section>
  );
}
