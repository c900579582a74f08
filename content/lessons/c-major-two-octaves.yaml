title: C major in two octaves
durationMin: 9
steps:
  - title: Onto the G string
    text: >-
      Bring your left elbow a little higher and forward, so that your fingers stay curved over the G
      string. Open, 1, 3, 4 gives G, A, B and C, climbing from the bottom line of the staff.
    teaches: [note:A2, note:B2, note:C3]
    example:
      abc: 'G,, A,, B,, C, |'
      show: [staff, fingerboard]
      focus: 2
  - title: Onto the C string
    text: >-
      The same fingers on the C string give C, D, E and F, all below the staff. This string is
      thick, so use the fleshy pads of your fingers and hang your arm’s weight from them instead of
      squeezing.
    teaches: [note:D2, note:E2, note:F2]
    example:
      abc: 'C,, D,, E,, F,, |'
      show: [staff, fingerboard]
      focus: 2
  - title: Change pattern halfway
    text: >-
      C major has no sharps. It uses the third finger on the two low strings and the second finger
      on the two high ones. Here is the upper octave, starting from your fourth finger on the G
      string.
    example:
      abc: 'C, D, E, F, | G, A, B, C |'
      show: [staff, fingerboard]
      focus: 4
  - title: Where is this note?
    text: It is two notes above the open G on the bottom line.
    example:
      abc: 'B,,4 |'
      description: Bass clef, no sharps. A note on the second line.
    question:
      choices: ['G string, first finger', 'G string, third finger', 'C string, fourth finger']
      answer: G string, third finger
      hint: Count up from the open string, G, A, B, with fingers 0, 1, 3.
      explanation: The second line is B, under your third finger on the G string.
exercise:
  score: grand-staircase
  text: >-
    This takes you over the whole of first position and back. Let both elbows travel with you from
    string to string, and enjoy the low C at the end.
