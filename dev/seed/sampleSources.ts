/** Model-written samples: an essay, Markdown, bullet notes, a transcript and a post. */
export const SAMPLE_SOURCES = [
  `I doubled my freelance rates last spring and lost only two clients.

For six years I charged by the hour. The faster I worked, the less I earned, and every invoice started an argument about time. Hourly pricing was punishing me for getting better.

So I replaced the timesheet with three fixed packages. The smallest is a one-week audit. The middle one is a full redesign, and the largest adds three months of support. Seven out of ten clients now pick the middle package.

I told existing clients sixty days ahead, in a short email with no apology. Two of the eleven left. They were also the two who sent the most weekend messages.

Revenue rose by 64% over the year, and I stopped working on Fridays. The biggest surprise was how much calmer the projects became. Nobody counts minutes when the price is already agreed.

If nobody ever questions your price, it is too low. Charge for the result, and give people time to decide.`,

  `# What a year of balcony gardening taught me

You can grow a salad a day in four square metres. My balcony faces east and gets five hours of sun. That turned out to be plenty, once I stopped planting the wrong things.

## Start with leaves

Lettuce, rocket and chard are ready in a month. Tomatoes took all summer and gave me eleven fruits. Leaves forgive shade in a way that fruit never will.

## Buy bigger pots

Small pots dry out by lunchtime in July. A twenty-litre tub holds water for three days. I lost more plants to thirst than to every pest combined.

## Sow a little every week

My first sowing produced forty lettuces on the same weekend. Now I sow six seeds each Sunday. The harvest is smaller, but it never stops.

## Feed the soil

Potting compost runs out of nutrients after about six weeks. A cap of seaweed feed each fortnight keeps the leaves dark and crisp.

The lesson is to grow what suits the space you have, and to grow it steadily.`,

  `Notes from my first marathon

- Most beginners run their easy days too fast
- I kept four runs out of five slow enough to hold a conversation
- Weekly distance went up by no more than ten percent
- Every fourth week was a lighter week, and I always came back stronger
- Two short strength sessions a week ended my knee pain
- Sleep did more for recovery than any gadget I bought
- I practised race breakfast before every long run
- A gel every forty minutes kept my energy steady
- I started the race twenty seconds per kilometre slower than my goal
- I passed more than three hundred runners in the last ten kilometres
- Finishing took 4 hours and 12 minutes
- Consistency beats intensity, so protect the next run before you push this one`,

  `Host: Your team cut its meetings in half. Where did you start?

Guest: We started by counting them. Twelve people were spending ninety hours a week in recurring meetings. Nobody had ever added it up.

Host: What did you do with that number?

Guest: We cancelled every recurring meeting for two weeks. Anyone could bring one back, but they had to write down the decision it existed to make. Only five of the fourteen returned.

Host: How do people stay informed?

Guest: Status updates moved to a shared page that takes four minutes to read. Proposals are written down a day before we discuss them. The quiet people on the team now shape far more of our decisions.

Host: Did anything get worse?

Guest: New hires felt lonely at first. We added a weekly lunch with no agenda, and that fixed most of it. A meeting is a good tool for deciding and a poor tool for reporting.`,

  `Our café nearly closed because the menu was too long.

We offered 46 items and threw away a fifth of our fresh stock each week. The queue moved slowly because nobody could choose.

In January we checked a year of receipts. Twelve items brought in 80% of our sales. The crème brûlée that I was so proud of sold twice a week.

We cut the menu to fourteen items and added one weekly special. Waste fell to 6% within two months. The average wait dropped from nine minutes to four. New staff now learn the whole kitchen in three days.

A few regulars complained, so their old favourites take turns as the special. Those weeks sell out.

Your receipts already know what your customers want. Do fewer things, and do them well enough that people come back.`,
];
