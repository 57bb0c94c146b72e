import './fonts.css';
import './preview.css';
import {createRoot} from 'react-dom/client';
import {enableScreens} from 'react-native-screens';
import {SCENARIOS} from '../scenarios';
import {createPreviewServices} from './createPreviewServices';
import {Preview} from './Preview';

// As on a phone, inactive screens are detached, so that their controls cannot take focus.
enableScreens();

const root = createRoot(document.getElementById('app') as HTMLElement);

async function renderPreview(): Promise<void> {
  const parameters = new URLSearchParams(window.location.search);
  const scenarioName = parameters.get('scenario');
  const scenario = SCENARIOS[scenarioName ?? ''];
  if (scenarioName !== null && !scenario) {
    throw new Error(
      `Unknown scenario "${scenarioName}". Known: ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  const services = await createPreviewServices(parameters, scenario);
  root.render(<Preview services={services} scenario={scenario} />);
}

renderPreview().catch((error: Error) => {
  root.render(<p role="alert">{error.message}</p>);
  throw error;
});
