import { act, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { completeCheckIn, completeGuideSetup } from '../test/entry-steps';
import { openTab, pressControl, renderApp } from '../test/render-app';

describe('on the smallest phone', () => {
  const defaultWindow = Dimensions.get('window');

  async function queryScrollingFooterButton(fontScale) {
    Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
    await renderApp();
    await openTab('New');
    const scrollView = screen.UNSAFE_getAllByType(KeyboardAwareScrollView).at(-1);
    return within(scrollView).queryByRole('button', { name: 'Continue' });
  }

  afterEach(() => act(() => Dimensions.set({ window: defaultWindow })));

  it('pins the footer at the default text size', async () => {
    expect(await queryScrollingFooterButton(1)).toBeNull();
  });

  it('scrolls the footer with the content at 200% text', async () => {
    expect(await queryScrollingFooterButton(2)).toBeOnTheScreen();
  });
});

describe('the prompt drawer', () => {
  async function getDrawerReduceMotionMode() {
    await completeCheckIn();
    await completeGuideSetup();
    await pressControl(/^Prompt cards/);
    return screen.UNSAFE_getByProps({ enablePanDownToClose: true }).props.overrideReduceMotion;
  }

  // In development, Reanimated warns whenever `ReducedMotionConfig` mounts.
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation();
  });
  afterEach(() => AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false));

  it('follows Reduce motion in Settings', async () => {
    await renderApp();
    await openTab('Settings');

    await pressControl('Reduce motion', 'switch');

    expect(await getDrawerReduceMotionMode()).toBe('always');
  });

  it('follows a system preference that is enabled after launch', async () => {
    await renderApp();

    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);

    expect(await getDrawerReduceMotionMode()).toBe('always');
  });
});
