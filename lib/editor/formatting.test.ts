import { insertSceneBreak, toggleEmphasis } from './formatting';
import type { TextState } from './textRange';

/** Reads `|` as the cursor and `[...]` as the selection. */
function parseState(notation: string): TextState {
  const start = notation.search(/[|[]/);
  const end = notation.includes(']') ? notation.indexOf(']') - 1 : start;
  return { text: notation.replace(/[|[\]]/g, ''), selection: { start, end } };
}

describe('toggleEmphasis', () => {
  it.each([
    ['wraps the selection', 'She [ran] home', 'italic', 'She [*ran*] home'],
    ['unwraps markers around the selection', 'She *[ran]* home', 'italic', 'She [ran] home'],
    ['unwraps markers inside the selection', 'She [**ran**] home', 'bold', 'She [ran] home'],
    ['unwraps underscores', 'She _[ran]_ home', 'italic', 'She [ran] home'],
    ['adds italic to bold', '**[ran]**', 'italic', '[***ran***]'],
    ['removes only bold from bold italic', '***[ran]***', 'bold', '[*ran*]'],
    ['leaves selected spaces outside the markers', 'She[ ran ]home', 'bold', 'She[ **ran** ]home'],
    ['wraps each selected paragraph', '[One\n\nTwo]', 'italic', '[*One*\n\n*Two*]'],
    ['completes a partly emphasized selection', '[*One*\nTwo]', 'italic', '[*One*\n*Two*]'],
    ['wraps two separate emphases as a whole', '[*a* and *b*]', 'italic', '[**a* and *b**]'],
    ['leaves a selected scene break alone', '[A\n* * *\nB]', 'italic', '[*A*\n* * *\n*B*]'],
    ['wraps the word around the cursor', 'She r|an home', 'italic', 'She [*ran*] home'],
    ['opens an empty pair between words', 'She |', 'bold', 'She **|**'],
    ['opens an empty pair before an emphasized word', '|*ran*', 'italic', '*|**ran*'],
    ['removes an empty pair', 'She *|*', 'italic', 'She |'],
    ['steps over the closing marker', 'She *ran|*', 'italic', 'She *ran*|'],
    ['moves a trailing space past the closing marker', '*ran |*', 'italic', '*ran* |'],
  ] as const)('%s', (_rule, before, style, expected) => {
    expect(toggleEmphasis(parseState(before), style)).toEqual(parseState(expected));
  });
});

describe('insertSceneBreak', () => {
  it.each([
    ['splits a line at the cursor', 'Dusk.| Dawn.', 'Dusk.\n\n* * *\n\n|Dawn.'],
    ['reuses existing blank lines', 'Dusk.\n\n|', 'Dusk.\n\n* * *\n\n|'],
    ['adds no blank line at the start of the text', '|', '* * *\n\n|'],
    ['keeps selected text', '[Dusk.]', 'Dusk.\n\n* * *\n\n|'],
  ])('%s', (_rule, before, expected) => {
    expect(insertSceneBreak(parseState(before))).toEqual(parseState(expected));
  });
});
