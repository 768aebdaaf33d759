import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Field } from './field';

describe('Field', () => {
  it('counts code points, and keeps text that is over the limit', () => {
    render(<Field label="Title" value="🌙🌙🌙" characterLimit={2} />);

    expect(screen.getByText('3 / 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('🌙🌙🌙');
  });

  it('announces an error', () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

    render(<Field label="Title" value="" error="Give your story a title." />);

    expect(announce).toHaveBeenCalledWith('Give your story a title.');
  });
});
