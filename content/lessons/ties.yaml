title: Holding across the bar line
durationMin: 8
steps:
  - title: The tie
    text: >-
      A curve between two notes of the same pitch is a tie. It joins them into one sound, so do not
      play the second again. This F lasts six beats, all in one bow.
    teaches: [tie, beats:6]
    example:
      abc: 'F,4- | F,2 G,2 |'
      key: F
      focus: 1
  - title: Make the bow last
    text: >-
      For six beats you need a slower bow, and a slower bow sounds best nearer the bridge. Start
      right at the frog and reach the middle as you count the fourth beat.
    bow: { string: D, direction: down, contactPoint: bridge, speed: slow }
  - title: Add it up
    text: How many beats does the C last?
    example:
      abc: 'A,2 C2- | C2 A,2 |'
      key: F
      description: Four half notes, A, C, C and A. A curve joins the two Cs across the bar line.
    question:
      choices: [Two, Three, Four]
      answer: Four
      hint: Add the notes on both sides of the bar line.
      explanation: Two tied half notes make one note of four beats.
  - title: No bump at the bar line
    text: >-
      The first beat of a bar invites an accent, and an accent nudges the pitch. Count that beat in
      your head and let both hands sail through it.
    example:
      abc: 'A,2 G,2- | G,2 F,2 |'
      key: F
    selfCheck:
      - A listener could not tell where the bar line falls inside the G.
exercise:
  score: suspensions
  text: >-
    After the long first note, each tie hangs over the bar line and then sinks by a step. Hold the
    pitch level until the moment it moves.
