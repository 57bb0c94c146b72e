import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {App} from '../../App';
import {i18n} from '../../src/i18n/i18n';
import type {FakeServices} from '../../test/fakes/createFakeServices';
import {SCENARIOS} from '../scenarios';
import {getNavigationState, type Scenario} from '../scenarios/scenario';
import {AppPickerStandIn} from '../standIns/AppPickerStandIn';
import {BillingPanel} from '../standIns/BillingPanel';
import {CompassPanel} from '../standIns/CompassPanel';
import {FocusShieldPanel} from '../standIns/FocusShieldPanel';
import {NotifierPanel} from '../standIns/NotifierPanel';

interface PreviewProps {
  services: FakeServices;
  scenario: Scenario | undefined;
}

/** The app, and in a wide window the scenario list and the stand-ins' controls beside it. */
export function Preview({services, scenario}: PreviewProps): ReactNode {
  const {language} = useTranslation(undefined, {i18n}).i18n;
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  // react-native-web resolves `start` and `end` from the `dir` prop, not the `direction` style.
  const directionProps = {dir: i18n.dir(language)};
  return (
    <>
      <View role="main" style={styles.phone} {...directionProps}>
        <App
          services={services}
          initialNavigationState={scenario && getNavigationState(scenario)}
        />
      </View>
      <AppPickerStandIn services={services} />
      <nav className="sidebar scenarios" lang="en">
        <h2>Scenarios</h2>
        <a href="?" aria-current={!scenario}>
          (persistent)
        </a>
        {Object.entries(SCENARIOS).map(([name, candidate]) => (
          <a
            key={name}
            href={`?scenario=${name}&language=${language}`}
            aria-current={candidate === scenario}>
            {name}
          </a>
        ))}
      </nav>
      <aside className="sidebar stand-ins" lang="en">
        <FocusShieldPanel services={services} />
        <BillingPanel services={services} />
        <CompassPanel services={services} />
        <NotifierPanel services={services} />
      </aside>
    </>
  );
}

const styles = StyleSheet.create({phone: {flex: 1, overflow: 'hidden'}});
