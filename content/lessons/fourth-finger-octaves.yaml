title: Octaves under the fourth finger
durationMin: 6
steps:
  - title: A built-in tuner
    text: >-
      A landmark is a place that you can check without looking. Here is the first. In first position
      on the A, D or G string, your fourth finger sounds an octave above the next lower open string.
    example:
      abc: 'D, D G,, G, | C,, C, z2 |'
      show: [staff, fingerboard]
      focus: 2
  - title: Watch the neighbour
    text: >-
      Play a strong G on the D string and look at the open G string beside it. When your finger is
      in exactly the right place, that string shivers by itself and the note opens up.
    example:
      abc: 'G,4 |'
    selfCheck:
      - No finger is touching the open G string.
      - The G string goes quiet when I move my finger slightly off the note.
  - title: Choose your reference
    text: You are unsure of this note. Which open string will check it?
    example:
      abc: 'C,4 |'
      description: Bass clef. A note in the second space.
    question:
      choices: [C, G, D, A]
      answer: C
      hint: Name the note first. Its octave has the same name.
      explanation: It is C, fourth finger on the G string, an octave above the open C.
exercise:
  score: across-the-valley
  text: >-
    Each two-bar phrase begins with an open string and its octave. Keep the low note in your ear,
    and correct the high one by moving your whole hand.
