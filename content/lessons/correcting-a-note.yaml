title: Correcting as you play
durationMin: 7
steps:
  - title: Hear it first
    text: >-
      You can only correct toward a note that you can imagine. Play the open A, hum the C in the
      rest, and then play it. Any octave will do for the humming.
    example:
      abc: 'A,2 z2 | C4 |'
      show: [staff, fingerboard]
      focus: 2
  - title: One small move
    text: >-
      In first position, 10 cents is only about 3 mm of string. Rolling the fingertip is often
      enough. Decide whether you are high or low, make one small move, and then keep still.
    example:
      abc: 'F,4 | E,4 |'
    selfCheck:
      - I decide on the direction before my finger moves.
      - I stop adjusting once the note is right.
  - title: How long have you got?
    text: >-
      A note lasts four beats and must be in tune for 70% of them. You land flat. By when must you
      fix it?
    question:
      choices: [Within about one beat, By the third beat, Before the bow runs out]
      answer: Within about one beat
      hint: Seventy per cent of four beats is nearly three.
      explanation: That leaves just over a beat, so listen hardest at the very start of each note.
exercise:
  score: lament
  text: >-
    B, E and F give you little ring to steer by. Imagine each note during the one before it, and
    make any correction early.
