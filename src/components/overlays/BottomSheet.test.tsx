import { NavigationContext } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Modal, Platform, TextInput } from 'react-native';
import { advanceTime, typeText } from '../../../dev/testing';
import { waitUntilSettled } from '../../../dev/testing/interactions';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { BottomSheet } from './BottomSheet';
import type { BottomSheetProps } from './BottomSheet';

function Sheet(props: Partial<BottomSheetProps> & { title: string }) {
  return <BottomSheet isVisible onClose={() => {}} {...props} />;
}

function NoteField() {
  const [note, setNote] = useState('');
  return <TextInput aria-label="Note" value={note} onChangeText={setNote} />;
}

/** Either sheet is unmounted if its props are null. */
function buildSheets(
  first: Partial<BottomSheetProps> | null,
  second: Partial<BottomSheetProps> | null
) {
  return (
    <>
      {first && (
        <Sheet title="First" {...first}>
          <NoteField />
        </Sheet>
      )}
      {second && <Sheet title="Second" {...second} />}
    </>
  );
}

async function rerender(element: ReactElement) {
  screen.rerender(element);
  await waitUntilSettled();
}

function listShownTitles() {
  return screen.queryAllByRole('heading').map(({ props }) => props.children);
}

afterEach(() => jest.restoreAllMocks());

describe('a second sheet', () => {
  test('waits while the first is open', async () => {
    await renderComponent(buildSheets({}, {}));

    expect(listShownTitles()).toEqual(['First']);
  });

  test('appears once the first has closed', async () => {
    await renderComponent(buildSheets({}, {}));

    await rerender(buildSheets({ isVisible: false }, {}));

    expect(listShownTitles()).toEqual(['Second']);
  });

  test('appears once the first has been unmounted', async () => {
    await renderComponent(buildSheets({}, {}));

    await rerender(buildSheets(null, {}));

    expect(listShownTitles()).toEqual(['Second']);
  });

  test('appears although iOS never reports the dismissal of the first', async () => {
    await renderComponent(buildSheets({}, {}));
    const { componentDidUpdate } = Modal.prototype;
    jest
      .spyOn(Modal.prototype, 'componentDidUpdate')
      .mockImplementation(function (this: Modal) {
        componentDidUpdate!.call(this, this.props, {});
      });

    await rerender(buildSheets({ isVisible: false }, {}));
    await advanceTime(2_000);

    expect(listShownTitles()).toEqual(['Second']);
  });

  test('reports that it is hidden if it closes while it waits', async () => {
    const onHidden = jest.fn();
    await renderComponent(buildSheets({}, { onHidden }));

    await rerender(buildSheets({}, { onHidden, isVisible: false }));

    expect(onHidden).toHaveBeenCalledTimes(1);
  });

  test('does not wait for the sheet of a covered screen', async () => {
    const navigation = { isFocused: () => false, addListener: () => () => {} };

    await renderComponent(
      <>
        <NavigationContext value={navigation as never}>
          <Sheet title="First" />
        </NavigationContext>
        <Sheet title="Second" />
      </>
    );

    expect(listShownTitles()).toEqual(['Second']);
  });

  test('covers the first if it is rendered inside it', async () => {
    await renderComponent(
      <Sheet title="First">
        <Sheet title="Second" />
      </Sheet>
    );

    expect(listShownTitles()).toEqual(['Second']);
  });
});

describe('a sheet that can interrupt', () => {
  const canInterrupt = true;

  test('covers the open sheet', async () => {
    await renderComponent(buildSheets({}, { canInterrupt }));

    expect(listShownTitles()).toEqual(['Second']);
  });

  test('leaves the state of the open sheet intact', async () => {
    await renderComponent(buildSheets({}, null));
    await typeText('Note', 'Ramen');

    await rerender(buildSheets({}, { canInterrupt }));
    await rerender(buildSheets({}, { canInterrupt, isVisible: false }));

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Ramen');
  });

  test('stays open when the covered sheet closes', async () => {
    await renderComponent(buildSheets({}, { canInterrupt }));

    await rerender(buildSheets({ isVisible: false }, { canInterrupt }));

    expect(listShownTitles()).toEqual(['Second']);
  });

  test('receives Back instead of the covered sheet', async () => {
    const closedTitles: string[] = [];
    await renderComponent(
      buildSheets(
        { onClose: () => closedTitles.push('First') },
        { canInterrupt, onClose: () => closedTitles.push('Second') }
      )
    );

    fireEvent(screen.UNSAFE_getAllByType(Modal)[0]!, 'requestClose');

    expect(closedTitles).toEqual(['Second']);
  });
});

test('on Android, the focused input requests the keyboard again once the sheet is open', async () => {
  const calls: string[] = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    blur: () => calls.push('blur'),
    focus: () => calls.push('focus'),
  } as never);

  await renderComponent(<Sheet title="First" />);

  expect(calls).toEqual(['blur', 'focus']);
});
