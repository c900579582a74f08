title: The contact point
durationMin: 8
steps:
  - title: Where hair meets string
    text: >-
      The contact point is the bow’s place on the string, between the fingerboard and the bridge.
      Halfway is home. The bow stays there only if it travels parallel to the bridge; a slanting bow
      drifts.
    bow: { string: D, direction: both, contactPoint: middle }
  - title: Near the fingerboard
    text: >-
      Here the string is soft and gives way easily. Use a faster, lighter bow, and the sound turns
      gentle and airy. Too much weight chokes it at once.
    bow: { string: D, direction: both, contactPoint: fingerboard, speed: fast }
  - title: Near the bridge
    text: >-
      Here the string is stiff. Use a slower, heavier bow, and the sound becomes bright and strong.
      A glassy whistle means that the bow is too fast or too light for this spot.
    bow: { string: G, direction: both, contactPoint: bridge, speed: slow }
  - title: Choose the spot
    text: You need one long, strong note in a single slow bow. Where do you play it?
    question:
      choices: [Nearer the fingerboard, Nearer the bridge]
      answer: Nearer the bridge
      hint: Which spot welcomes a slow bow with plenty of weight?
      explanation: Near the bridge a slow bow gives a full tone, so the stroke lasts longer.
  - title: Watch yourself
    text: >-
      The microphone cannot tell where your bow is, and from above a straight bow looks crooked. Sit
      facing a mirror and play these long notes at the halfway point.
    example:
      abc: 'D,3 | G,,3 |'
      meter: 3/4
    selfCheck:
      - In the mirror, the bow stays parallel to the bridge from frog to tip.
      - The hair ends each stroke on the spot where it began.
exercise:
  score: mist-and-mountain
  text: >-
    Play the first four bars near the fingerboard, light and flowing. For the last four, move toward
    the bridge, slow the bow and let your arm sink in.
