title: The D string in tenor clef
durationMin: 7
steps:
  - title: From the bottom line
    text: >-
      Your open D is the bottom line. E, F and G climb from there toward the open A in the middle.
      The five lines, from the bottom, are D, F, A, C and E.
    example:
      abc: 'D, E, F, G, | A,4 |'
      clef: tenor
      show: [staff, fingerboard]
      focus: 1
  - title: One string higher
    text: >-
      Here is the same picture with a bass clef. It starts on the G string instead of the D. Tenor
      clef always reads a fifth higher, as from G to D, which is exactly the distance from one
      string to the next.
    example:
      abc: 'G,, A,, B,, C, | D,4 |'
      show: [staff, fingerboard]
      focus: 1
  - title: Use the shortcut
    text: In bass clef this space is your fourth finger on the G string. What is it here?
    example:
      abc: 'G,4 |'
      clef: tenor
      description: Tenor clef. A note in the second space.
    question:
      choices: [C, E, G, B]
      answer: G
      hint: Keep the fourth finger and move one string higher.
      explanation: Fourth finger on the D string is G.
  - title: Where the shortcut slips
    text: >-
      In bass clef the second line takes the third finger. Name this note, then choose its finger.
    example:
      abc: 'F,4 |'
      clef: tenor
      description: Tenor clef, no sharps. A note on the second line.
    question:
      choices: [Second, Third]
      answer: Second
      hint: The note is F, and there is no sharp in the key signature.
      explanation: >-
        F natural takes the second finger. The shortcut finds the string, but only the name settles
        the finger.
exercise:
  score: the-lower-road
  text: >-
    All of this lies in first position on the D and A strings. If the old clef creeps back, stop and
    find the two open strings: bottom line and middle line.
