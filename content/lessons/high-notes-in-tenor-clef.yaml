title: High notes in tenor clef
durationMin: 7
steps:
  - title: A ladder of ledger lines
    text: >-
      This is fourth position on the A string, followed by the halfway harmonic, as you have read
      them until now. Play them once to put the sounds in your ear.
    example:
      abc: '"_A:4"!1!E !2!F !4!G2 | !open!!3!"_A:5"A4 |'
  - title: The ladder put away
    text: >-
      This is what tenor clef is for. E is now the top line, so think “top line, thumb at the heel”.
      F rests above it, G takes one ledger line, and the harmonic sits on top of that.
    example:
      abc: '"_A:4"!1!E !2!F !4!G2 | !open!!3!"_A:5"A4 |'
      clef: tenor
      show: [staff, fingerboard]
      focus: 1
  - title: On the ledger line
    text: It looks like middle C in bass clef. What is it here?
    example:
      abc: '"_A:4"!4!G4 |'
      clef: tenor
      description: Tenor clef. A note on the first ledger line above the staff.
    question:
      choices: [C, E, F, G]
      answer: G
      hint: The top line is E, and the next line skips a letter.
      explanation: It is G, your fourth finger in fourth position.
  - title: Time to shift?
    text: Which is the first note here that lies beyond first position?
    example:
      abc: '"_A:1"!2!C !4!D "_A:4"!1!E !2!F |'
      clef: tenor
      description: Tenor clef. Four notes step up from the fourth line.
    question:
      choices: [The second, The third, The fourth]
      answer: The third
      hint: First position ends at D, which is in the top space.
      explanation: The third note is E, on the top line. Shift up to meet it.
exercise:
  score: skylark
  text: >-
    Use the open A in bar 5 to travel to the harmonic. In the rest after it, drop your thumb back to
    the heel, ready for G.
