import BookOpen from 'lucide-react-native/icons/book-open';
import Plane from 'lucide-react-native/icons/plane';
import Shield from 'lucide-react-native/icons/shield';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider, ListRow} from '../../components';

const BENEFITS = [
  {name: 'focus', icon: Shield},
  {name: 'travel', icon: Plane},
  {name: 'reading', icon: BookOpen},
  {name: 'insights', icon: Sparkles},
] as const;

export function BenefitList(): ReactNode {
  const {t} = useTranslation();
  return BENEFITS.map(({name, icon}, index) => (
    <Fragment key={name}>
      {index > 0 && <Divider />}
      <ListRow
        icon={icon}
        title={t(`subscription.benefits.${name}.title`)}
        subtitle={t(`subscription.benefits.${name}.message`)}
      />
    </Fragment>
  ));
}
