export const pitch = { outOfFive: '{{stars}} out of 5 stars', tipLine: 'Tip: {{tip}}' };
