import { Fragment } from 'react';
import Button from '../../components/Button';
import Fact from '../../components/Fact';
import Text from '../../components/Text';
import { browser } from '../../services/platform/browser';
import { useBrowser } from '../../stores/browser.store';

const PHONES = {
  ios: {
    title: 'On an iPhone or iPad',
    steps: [
      ['share-outline', 'In Safari, tap Share.'],
      ['add-circle-outline', 'Choose Add to Home Screen.'],
      [
        'log-in-outline',
        'Open it from there and sign in. Do this before you work: it does not get what Safari has stored.',
      ],
    ],
  },
  android: {
    title: 'On Android',
    steps: [
      ['ellipsis-vertical', 'In Chrome, open the menu.'],
      ['add-circle-outline', 'Choose Add to Home screen, then Install.'],
    ],
  },
};

/** How to put the browser app on this phone's home screen. A desk is shown the steps for both kinds of phone. */
const InstallSteps = () => {
  const canPrompt = useBrowser(({ installPrompt }) => Boolean(installPrompt));
  const button = canPrompt && <Button title="Install the app" icon="download-outline" onPress={browser.install} />;
  if (canPrompt && browser.phone) return button;
  return (
    <>
      {(browser.phone ? [PHONES[browser.phone]] : Object.values(PHONES)).map(({ title, steps }) => (
        <Fragment key={title}>
          <Text kind="label">{title}</Text>
          {steps.map(([icon, words]) => (
            <Fact key={icon} icon={icon}>
              {words}
            </Fact>
          ))}
        </Fragment>
      ))}
      {button}
    </>
  );
};

export default InstallSteps;
