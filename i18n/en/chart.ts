export const chart = {
  title: 'Chart',
  treeTitle: 'Tree',
  expand: 'Show the tree full screen',
  legend:
    'Start at the small circle. A dotted branch is a dot, and a solid one a dash.',
} as const;
