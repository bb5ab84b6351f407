import { FORMATS, generateOutput } from '..';

const SOURCE = `# Caring for cast iron

A cast iron pan lasts for generations when it is kept dry. Most ruined pans were lost to rust in a single night.

## What to do

- Dry the pan on the stove after every wash.
- Rub in a thin coat of oil while it is warm.
- Cook fatty food in it for the first month.

## What not to do

- Put the pan in the dishwasher with the plates.
- Leave it to soak in the sink overnight.
- Store tomato sauce in it for the whole weekend.`;

const PROHIBITED_ITEM_PATTERN =
  /put the pan in the dishwasher|leave it to soak|store tomato sauce/i;

test.each(FORMATS)(
  'a %s never lists a prohibited action without its heading',
  (format) => {
    for (let variantIndex = 0; variantIndex < 6; variantIndex += 1) {
      const request = {
        format,
        variantIndex,
        operation: 'repurpose',
        tone: 'casual',
        signOff: '',
      };
      const { body } = generateOutput({ ...request, sourceText: SOURCE });
      expect(body.split(/what not to do/i)[0]).not.toMatch(PROHIBITED_ITEM_PATTERN);
    }
  }
);
