import './focusStandIns.css';
import {type ReactNode, useEffect, useState} from 'react';
import {i18n} from '../../src/i18n/i18n';
import type {FocusGrant} from '../../src/model/focus';
import {loadConfiguration} from '../../src/services/settings/loadConfiguration';
import type {FakeServices} from '../../test/fakes/createFakeServices';
import {SampleAppPicker} from './SampleAppPicker';

interface AccessPromptProps {
  grant: FocusGrant;
  onFinish: (isGranted: boolean) => void;
}

/** Draws over the phone what the system would: the app picker and the access prompt. */
export function AppPickerStandIn({
  services,
}: {
  services: FakeServices;
}): ReactNode {
  const [overlay, setOverlay] = useState<ReactNode>(null);

  useEffect(() => {
    async function presentDialog<Answer>(
      renderDialog: (onFinish: (answer: Answer) => void) => ReactNode,
    ): Promise<Answer> {
      const {settings} = await loadConfiguration(services);
      const answer = await new Promise<Answer>(resolve =>
        setOverlay(
          <div className={`system-overlay ${settings.appearance}`}>
            {renderDialog(resolve)}
          </div>,
        ),
      );
      setOverlay(null);
      return answer;
    }

    const {focusShield} = services.fakes;
    focusShield.answerRequest = grant =>
      presentDialog(onFinish => (
        <AccessPrompt grant={grant} onFinish={onFinish} />
      ));
    focusShield.answerPicker = (initialNames, labels) =>
      presentDialog(onFinish => (
        <SampleAppPicker
          initialNames={initialNames}
          labels={labels}
          onFinish={onFinish}
        />
      ));
  }, [services]);

  return overlay;
}

function AccessPrompt({grant, onFinish}: AccessPromptProps): ReactNode {
  const grantName = i18n.t(`focus.grants.${grant}.title`, {lng: 'en'});
  return (
    <div
      role="dialog"
      aria-modal
      aria-label={grantName}
      className="access-prompt"
      lang="en">
      <h2>Allow “{grantName}” for Sukun?</h2>
      <p>On a phone, the system asks this.</p>
      <button autoFocus onClick={() => onFinish(false)}>
        Don’t allow
      </button>
      <button onClick={() => onFinish(true)}>Allow</button>
    </div>
  );
}
