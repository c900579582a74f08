title: First finger
durationMin: 8
steps:
  - title: Shape the left hand
    text: >-
      Curve your left hand as if holding a glass and bring it to the top of the neck. The fingers
      are numbered from 1, the index, to 4, the little finger. The thumb rests lightly behind the
      neck, opposite finger 2.
    illustration: leftHand
    selfCheck:
      - My elbow floats away from my side, and my wrist is straight.
      - I can tap my thumb on the neck while a finger holds the string down.
  - title: Find E
    text: >-
      On the D string, set the tip of your first finger about 7.5 cm from the nut, the ridge at the
      top of the fingerboard. On a small cello it is less. Let your arm’s weight sink the string to
      the wood. This place for the hand is first position. E is written just above D.
    teaches: [note:E3, finger:1, position:1st]
    example:
      abc: 'D,2 E,2 |'
      show: [staff, fingerboard]
      focus: 2
  - title: Find B
    text: >-
      Carry the same finger straight across to the A string and you have B. It sits on top of the
      staff, just above A. The small number over a note tells you which finger to use.
    teaches: [note:B3]
    example:
      abc: 'A,2 B,2 |'
      show: [staff, fingerboard]
      focus: 2
  - title: Which way is higher?
    text: >-
      The cello has no frets, so you tune each note with your finger. Your E is flat. Which way do
      you move?
    question:
      choices: [Toward the bridge, Toward the pegs]
      answer: Toward the bridge
      hint: Flat means too low, and a shorter string sounds higher.
      explanation: >-
        Higher is toward the bridge, which is toward the floor. Two or three millimetres is often
        enough.
exercise:
  score: morning-call
  text: >-
    Keep your finger hovering over its spot while you play the open strings. A note turns green
    within 10 cents, which is strict. If it takes a while, you can move on after two attempts and
    come back.
