import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Footnote,
  ListGroup,
  ListRow,
  Screen,
  SkeletonList,
} from '../../components';
import {useFocusAccess} from '../../hooks/focus/useFocusAccess';
import {useFocusPrompts} from '../../hooks/focus/useFocusPrompts';
import {type FocusGrant, getAccessPlatform} from '../../model/focus';
import {FocusHero} from './FocusHero';
import {GrantChecklist} from './GrantChecklist';

/** Explains the feature, requests access, opens the picker, and returns to Setup. */
export function FocusAccessScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: access} = useFocusAccess();
  const prompts = useFocusPrompts();
  const platform = access && getAccessPlatform(access);
  const nextGrant = access?.missingGrants[0];

  function requestGrant(grant: FocusGrant): void {
    prompts.requestGrant(grant, ({status}) => {
      // Setup explains a refusal on iOS. On Android the checklist stays until it is complete.
      if (status === 'granted' || platform === 'ios') {
        navigation.goBack();
      }
    });
  }

  return (
    <Screen
      title={t('focus.title')}
      footer={
        <>
          {platform === 'ios' && (
            <Footnote text={t('focus.access.promptNotice')} />
          )}
          <Button
            label={t('common.continue')}
            isLoading={prompts.isPrompting}
            onPress={() =>
              nextGrant ? requestGrant(nextGrant) : navigation.goBack()
            }
          />
        </>
      }>
      <FocusHero />
      {access && platform === 'android' && (
        <GrantChecklist access={access} onRequest={requestGrant} />
      )}
      {platform ? (
        <Assurances platform={platform} />
      ) : (
        <SkeletonList rowCount={3} />
      )}
    </Screen>
  );
}

function Assurances({platform}: {platform: 'ios' | 'android'}): ReactNode {
  const {t} = useTranslation();
  return (
    <ListGroup>
      <ListRow
        icon={Lock}
        title={t('focus.intro.privacyTitle')}
        subtitle={t(`focus.intro.privacyMessage.${platform}`)}
      />
      <ListRow
        icon={SlidersHorizontal}
        title={t('focus.intro.choiceTitle')}
        subtitle={t('focus.intro.choiceMessage')}
      />
      <ListRow
        icon={Phone}
        title={t('focus.intro.callsTitle')}
        subtitle={t('focus.intro.callsMessage')}
      />
    </ListGroup>
  );
}
