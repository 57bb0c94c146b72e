import type {LucideIcon} from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, CheckMark, ListGroup, ListRow, Section} from '../../components';
import type {FocusGrant, SystemAccess} from '../../model/focus';

interface GrantChecklistProps {
  access: SystemAccess;
  onRequest: (grant: FocusGrant) => void;
}

const GRANT_ICONS: Record<FocusGrant, LucideIcon> = {
  screenTime: Hourglass,
  usageAccess: ChartNoAxesColumn,
  overlay: Layers,
  exactAlarm: AlarmClock,
};

/** A missing grant's row opens its page in the system settings. */
export function GrantChecklist({
  access: {requiredGrants, missingGrants},
  onRequest,
}: GrantChecklistProps): ReactNode {
  const {t} = useTranslation();
  const allowedMark = (
    <Box accessible role="img" aria-label={t('focus.access.allowed')}>
      <CheckMark isChecked />
    </Box>
  );
  return (
    <Section
      title={t('focus.access.checklistTitle', {
        granted: requiredGrants.length - missingGrants.length,
        total: requiredGrants.length,
      })}
      footnote={t('focus.access.checklistHint')}>
      <ListGroup>
        {requiredGrants.map(grant => (
          <ListRow
            key={grant}
            icon={GRANT_ICONS[grant]}
            title={t(`focus.grants.${grant}.title`)}
            subtitle={t(`focus.grants.${grant}.purpose`)}
            {...(missingGrants.includes(grant)
              ? {onPress: () => onRequest(grant)}
              : {trailing: allowedMark})}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
