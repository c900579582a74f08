title: Crossing strings
durationMin: 7
steps:
  - title: Four strings, four angles
    text: >-
      The bridge is curved, so the bow meets each string at its own angle. Your hand is lowest and
      closest to you on C, and highest and furthest forward on A. Rest the middle of the bow on the
      strings and rock silently through all four.
    illustration: stringLevels
  - title: Stay close to the next string
    text: >-
      While you play D, tilt the bow until it almost touches A. The crossing is then a tiny
      movement, made just as the bow changes direction.
    example:
      abc: 'D, A, D, A, | D,4 |'
    selfCheck:
      - The hair never leaves the strings.
      - My arm changes level while my shoulder stays low.
  - title: Down to the thick strings
    text: >-
      G and C take longer to start. Arrive early, let the hair catch the string, and use a slightly
      slower, heavier stroke than you did on A.
    example:
      abc: 'G,, C,, G,, C,, | G,,4 |'
    bow: { string: C, direction: both, section: lowerHalf, speed: slow }
  - title: Two strings at once
    text: You are playing D and can hear A sounding with it. What should your bow hand do?
    question:
      choices: [Sink a little, Rise a little, Press harder]
      answer: Sink a little
      hint: Your hand rises to reach A, and it has gone slightly too far that way.
      explanation: A lower hand tilts the hair away from A and back onto D alone.
exercise:
  score: mill-wheel
  text: >-
    Let the crossings turn over smoothly, with no bump. A grey note often means that two strings
    sounded together, so check the bow’s angle there.
