title: Changing clefs
durationMin: 9
steps:
  - title: A new clef in mid-line
    text: >-
      Cello music changes clef whenever the tune climbs or falls far enough. The new clef holds
      until the next one. This scale rises all the way, even though the notes seem to drop at the
      change.
    teaches: [clefChange]
    example:
      abc: 'D, E, F, G, | [K:clef=tenor] A, B, C D |'
      key: G
      show: [staff, fingerboard]
      focus: 5
  - title: And back to bass
    text: >-
      The return catches more players than the departure. Here the notes seem to jump up, but the
      tune keeps falling by step. Name the first note after each change before you start.
    example:
      abc: 'D C B, A, | [K:clef=bass] G, F, E, D, |'
      clef: tenor
      key: G
      show: [staff, fingerboard]
      focus: 5
  - title: Up, down or neither?
    text: How does the second note compare with the first?
    example:
      abc: 'A,4 | [K:clef=tenor] A,4 |'
      key: G
      description: A note on the top line in bass clef, then one on the middle line in tenor clef.
    question:
      choices: [It is higher, It is lower, It is the same]
      answer: It is the same
      hint: Name each one in its own clef, and ignore how high it looks.
      explanation: Both are your open A, the top line in bass clef and the middle line in tenor.
  - title: After the change
    text: Name the highlighted note.
    example:
      abc: 'C2 A,2 | [K:clef=bass] D,4 |'
      clef: tenor
      key: G
      focus: 3
      description: >-
        Two notes in tenor clef. Then a bass clef, and the highlighted note on the middle line.
    question:
      choices: [A, B, D, G]
      answer: D
      hint: It is on the same line as the note before, but the clef has changed.
      explanation: Back in bass clef, the middle line is your open D.
exercise:
  score: the-whole-cello
  text: >-
    Your last piece climbs from the low strings to the heel of the neck and comes home by way of the
    C string. Find both clef changes first. Then take your time and enjoy the sound.
