export const path = {
  title: 'Path',
  medals: '{{earned}} of {{all}} medals',
  challenge: 'Challenge',
  challengeDetail: 'Words with all {{count}} characters',
} as const;
