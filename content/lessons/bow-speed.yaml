title: Bow speed and length
durationMin: 8
steps:
  - title: Spend the bow evenly
    text: >-
      Draw a whole bow over four slow counts. As you say “three” you should be passing the middle.
      Most of us spend too much at the start and run short at the end.
    bow: { string: G, direction: both, speed: slow }
    selfCheck:
      - I reach the middle of the bow halfway through the note.
  - title: Half the time, half the bow
    text: >-
      To keep the sound even, keep the speed the same and change the length. Take a whole bow for
      the half note, then two half bows near the tip. The next half note brings you back for two
      half bows near the frog.
    example:
      abc: 'vD,2 uD, vD, | uA,2 vA, uA, |'
  - title: Two notes to a beat
    text: >-
      Notes joined by a beam are eighth notes, or quavers. Two fit in one beat, so count “1 and 2
      and”. Give each about a hand’s width of bow and let your forearm do the work.
    teaches: [beats:0.5]
    example:
      abc: 'D,/D,/ D,/D,/ A, A, |'
    bow: { string: D, direction: both, section: middle }
  - title: Plan ahead
    text: You have one whole bow for each of these notes. How should the bow move on the last one?
    example:
      abc: 'A,2 A,2 | D,4 |'
      focus: 3
      description: Two half notes on A, then a whole note D.
    question:
      choices: [Twice as fast, At the same speed, Half as fast]
      answer: Half as fast
      hint: The bow is no longer than before, but the note is.
      explanation: The same length of bow must last four beats instead of two.
exercise:
  score: drummers-march
  text: >-
    Use whole bows for the half notes, half bows for the quarters and short strokes for the eighths.
    Listen for the same fullness of sound in all three.
