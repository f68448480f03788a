export const chart = {
  title: 'Chart',
  treeTitle: 'Tree',
  expand: 'Show the tree full screen',
  legend:
    'Start at the small circle. A dotted branch is a dot, and a solid one a dash.',
  prosign: 'prosign {{letters}}',
  punctuationNames: {
    fullStop: 'full stop',
    comma: 'comma',
    colon: 'colon',
    question: 'question mark',
    apostrophe: 'apostrophe',
    hyphen: 'hyphen',
    slash: 'slash',
    open: 'opening bracket',
    close: 'closing bracket',
    quote: 'quotation mark',
    equals: 'equals sign',
    plus: 'plus sign',
    at: 'at sign',
    exclamation: 'exclamation mark',
  },
} as const;
