export const onboarding = {
  step: 'Step {{stepNumber}} of {{stepCount}}',
  next: 'Next',
  skip: 'Skip',
  addFirstItem: 'Add first item',
  currency: 'Your currency',
  moreCurrencies: 'More…',
  example_one: 'Leather boots, worn once',
  example_other: 'Leather boots, worn {{count, number}} times',
  panels: {
    value: {
      title: 'Every wear makes it better value',
      body: 'Cost per wear is what you paid, divided by how often you wear it.',
    },
    logging: {
      title: 'One tap, and the cost comes down',
      body: 'Log a single piece or a whole outfit. Have a go with these boots.',
    },
    start: {
      title: 'Start with one thing you love',
      body: 'No account and no photos needed. Your wardrobe stays on this phone.',
    },
  },
} as const;
