title: Octaves under the first finger
durationMin: 7
steps:
  - title: Check the other end of the hand
    text: >-
      Your first finger has landmarks too. On the G string it plays A, an octave below the open A.
      Stop the bow between the notes and tilt it silently past the D string.
    example:
      abc: 'A,2 A,,2 |'
      show: [staff, fingerboard]
      focus: 2
  - title: Low D and open D
    text: >-
      On the C string the first finger plays D, an octave below the open D. Once fingers 1 and 4 are
      both right, the two between them only need to be evenly spaced.
    example:
      abc: 'D,2 D,,2 |'
      show: [staff, fingerboard]
      focus: 2
  - title: Read the evidence
    text: >-
      Your fourth finger matches its open string, but your first finger is sharp. What is the cause?
    question:
      choices: [The hand is too closed, The hand is too open, The whole hand is too high]
      answer: The hand is too closed
      hint: The fourth finger is right, so only the first has strayed, and toward the bridge.
      explanation: The first finger has crept toward the others. Let it fall back toward the pegs.
  - title: Octaves that rock
    text: >-
      Today’s tune is in 6/8: six eighth notes to a bar, felt as two beats of three. Each click is a
      dotted quarter. Say “ROW-ing-a, LONG-the-stream” to feel the sway.
    teaches: [meter:6/8]
    example:
      abc: 'A,3/2 A,,3/2 | A,,/B,,/C,/ D,3/2 |'
      meter: 6/8
      tempo: 44
exercise:
  score: boat-song
  text: >-
    Every falling octave lands on your first finger. Place that finger while the open string is
    still sounding, so that only the bow has to move. In bars 5 and 7, a quarter note and an eighth
    share each click: long, short.
