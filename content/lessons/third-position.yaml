title: Third position
durationMin: 8
steps:
  - title: One replaces four
    text: >-
      Play D with your fourth finger, then move up until your first finger stands on that same spot.
      This is third position. The pitch should not change, and the open D string will ring along
      when you have it.
    teaches: [position:3rd]
    example:
      abc: '"_A:1"!4!D2 "_A:3"!1!D2 |'
      key: F
      show: [staff, fingerboard]
      focus: 2
  - title: D, E and F
    text: >-
      From here, your third finger plays E and your fourth plays F. Your thumb is behind the second
      finger as always, a little short of the heel. Do not let it drift on to rest there.
    example:
      abc: '"_A:1"!2!C "_A:3"!1!D !3!E !4!F |'
      key: F
      show: [staff, fingerboard]
      focus: 3
  - title: Across on the D string
    text: >-
      The same fingers give G, A and B flat. That is useful in flat keys: B flat now lies under a
      closed hand, with no extension. Check the G against your open G string.
    example:
      abc: '"_D:3"!1!G, !3!A, !4!B,2 |'
      key: F
      show: [staff, fingerboard]
      focus: 3
  - title: Read the position
    text: Suppose this E has a 3 printed over it, on the A string. Where is your hand?
    example:
      abc: '"_A:3"!3!E4 |'
      key: F
      description: Bass clef, one flat. E on the second ledger line above the staff.
    question:
      choices: [First position, Third position, Fourth position]
      answer: Third position
      hint: Count back two half steps from E to find your first finger.
      explanation: With 3 on E, finger 1 is on D. In fourth position the same E would carry a 1.
exercise:
  score: orchard-song
  text: >-
    Both upward shifts go from your second finger on C to your first on D. Listen for the ring of
    that D before you trust the notes that follow it.
